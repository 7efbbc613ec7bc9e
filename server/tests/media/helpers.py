from io import BytesIO

import httpx
from asgiref.sync import async_to_sync
from PIL import Image

from config.asgi import application


@async_to_sync
async def fetch_media(url, headers=None):
    transport = httpx.ASGITransport(app=application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.get(url, headers=headers)


def encode_image(image, image_format="PNG", **options):
    image_file = BytesIO()
    image.save(image_file, image_format, **options)
    image_file.seek(0)
    return image_file


def create_image_file(size=(64, 64)):
    return encode_image(Image.new("RGB", size, "red"))
