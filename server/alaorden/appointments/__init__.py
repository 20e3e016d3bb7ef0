"""Appointments, their WhatsApp reminders and Google Calendar synchronization."""
