"""Answers customers in their conversations: when, how often, and when to hand off."""
