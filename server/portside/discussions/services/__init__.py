from portside.discussions.services.erasure import erase_user_content
from portside.discussions.services.messages import delete_message, erase_message, post_message
from portside.discussions.services.posts import create_post, delete_post, erase_post

__all__ = [
    "create_post",
    "delete_message",
    "delete_post",
    "erase_message",
    "erase_post",
    "erase_user_content",
    "post_message",
]
