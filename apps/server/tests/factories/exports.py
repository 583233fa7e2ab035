import csv
from io import BytesIO, StringIO

from pypdf import PdfReader


async def download_export(member, export_format, **params):
    response = await member.get("export", params={"format": export_format, **params})
    return response.raise_for_status()


def read_pdf_pages(response):
    return [page.extract_text() for page in PdfReader(BytesIO(response.content)).pages]


def read_text(response):
    """Return the text of an export in any format, with single spaces between words."""
    is_pdf = response.headers["content-type"] == "application/pdf"
    return " ".join((" ".join(read_pdf_pages(response)) if is_pdf else response.text).split())


async def get_summary_text(member, **body):
    response = await member.post("visit-summary", json={"rangeDays": 7, **body})
    return read_text(response.raise_for_status())


async def get_csv_rows(member, **params):
    response = await download_export(member, "csv", **params)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def get_resources(member, resource_type):
    entries = (await download_export(member, "fhir")).json()["entry"]
    resources = [entry["resource"] for entry in entries]
    return [resource for resource in resources if resource["resourceType"] == resource_type]
