"""The Django admin site: its password login and its look. Each app registers its own models."""
