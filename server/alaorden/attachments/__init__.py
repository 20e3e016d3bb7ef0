"""Files and voice notes: upload, download, previews and clean-up."""
