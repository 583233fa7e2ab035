"""An export is rendered to an unnamed temporary file before any of it is sent.

Memory use is then independent of its size, a slow download holds no database connection, and a
failure is an error response instead of a truncated file.
"""

from asyncio import Lock
from collections.abc import AsyncIterable, AsyncIterator
from typing import Annotated

from aiofiles.tempfile import TemporaryFile
from aiofiles.threadpool.binary import AsyncBufferedReader
from fastapi import Depends
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.exports.schemas import ExportFormat

MEDIA_TYPES = {
    ExportFormat.PDF: "application/pdf",
    ExportFormat.CSV: "text/csv",
    ExportFormat.FHIR: "application/fhir+json",
}
_FILE_NAMES = {
    ExportFormat.PDF: "visit-summary.pdf",
    ExportFormat.CSV: "care-record.csv",
    ExportFormat.FHIR: "care-record.json",
}
_CHUNK_BYTES = 64 * 1024

# Rendering is CPU-bound, so concurrent exports would only add memory and delay other requests.
# Each format has its own lock, so that a visit summary never waits for a record of several years.
_RENDERING_LOCKS = {export_format: Lock() for export_format in ExportFormat}


async def open_temporary_file() -> AsyncIterator[AsyncBufferedReader]:
    async with TemporaryFile("w+b") as file:
        yield file


# Closed after the response is sent.
DownloadFile = Annotated[AsyncBufferedReader, Depends(open_temporary_file)]


async def prepare_download(
    session: AsyncSession,
    file: AsyncBufferedReader,
    chunks: AsyncIterable[bytes],
    export_format: ExportFormat,
) -> StreamingResponse:
    # Returns the connection to the pool while another export renders.
    await session.commit()
    async with _RENDERING_LOCKS[export_format]:
        async for chunk in chunks:
            await file.write(chunk)
    headers = {"Content-Disposition": f'attachment; filename="{_FILE_NAMES[export_format]}"'}
    return StreamingResponse(
        _read_chunks(file), headers=headers, media_type=MEDIA_TYPES[export_format]
    )


async def _read_chunks(file: AsyncBufferedReader) -> AsyncIterator[bytes]:
    await file.seek(0)
    while chunk := await file.read(_CHUNK_BYTES):
        yield chunk
