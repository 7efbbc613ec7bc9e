from portside.moderation.services.decisions import record_decision
from portside.moderation.services.reports import erase_moderation_text, file_report

__all__ = ["erase_moderation_text", "file_report", "record_decision"]
