"""The streaming response for a verified clip."""

from fastapi import HTTPException, status
from fastapi.responses import FileResponse
from starlette.types import Message, Receive, Scope, Send

from app.clip_files import FileSignature, read_signature


class ClipResponse(FileResponse):
    """A FileResponse that explains Range errors and aborts if the file changes in transit."""

    # Each read is a thread pool round trip; this size covers a typical clip in one read.
    chunk_size = 256 * 1024

    def __init__(self, signature: FileSignature, headers: dict[str, str]) -> None:
        super().__init__(
            signature.path,
            headers=headers,
            media_type="video/mp4",
            stat_result=signature.path.stat(),
        )
        self._signature = signature

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_checked_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                self._raise_for_range_error(message["status"])
            else:
                self._raise_for_changed_file()
            await send(message)

        await super().__call__(scope, receive, send_checked_message)

    def _raise_for_range_error(self, status_code: int) -> None:
        """Replace FileResponse's plain-text 400 and empty 416 with the API's JSON errors."""
        if status_code == status.HTTP_400_BAD_REQUEST:
            raise HTTPException(status_code, "Range must be bytes=first-last, with first <= last.")
        if status_code == status.HTTP_416_RANGE_NOT_SATISFIABLE:
            size_bytes = self._signature.size_bytes
            raise HTTPException(
                status_code,
                f"Range starts past the end of the clip, which has {size_bytes} bytes.",
                headers={"Content-Range": f"bytes */{size_bytes}"},
            )

    def _raise_for_changed_file(self) -> None:
        """Close the connection rather than send unverified bytes under the ETag already sent."""
        if read_signature(self._signature.path) != self._signature:
            raise RuntimeError(f"{self._signature.path.name} changed during the response.")
