"""File storage and audio, image and video processing. Nothing here uses the database."""
