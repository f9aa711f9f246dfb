from uuid import uuid4

from werkzeug.datastructures import FileStorage

from vitrin.admin.changes import lock_organization
from vitrin.admin.users import raise_on_duplicate
from vitrin.audit.models import AuditAction
from vitrin.audit.recording import record_audit_entry
from vitrin.core.database import db
from vitrin.core.errors import ConflictError, PayloadTooLargeError
from vitrin.core.threads import run_in_thread
from vitrin.imports.limits import MAX_FILE_MEGABYTES
from vitrin.imports.parsing import ParsedFile, parse_file
from vitrin.imports.planning import ImportPlan, ImportPlanner
from vitrin.imports.preview import build_preview, compute_digest, count_changes
from vitrin.imports.records import ExistingRecords, load_existing_records
from vitrin.imports.schemas import ImportCounts, ImportPreview
from vitrin.imports.writing import write_plan
from vitrin.organizations.models import User

MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_FILE_NAME_LENGTH = 120


def parse_upload(actor: User, upload: FileStorage) -> ParsedFile:
    content = upload.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("import_file_too_large", {"limit": MAX_FILE_MEGABYTES})
    currency = actor.organization.currency
    # Returns the connection to the pool while the file is parsed.
    db.session.commit()
    return run_in_thread(parse_file, content, currency)


def plan_import(parsed_file: ParsedFile, records: ExistingRecords) -> ImportPlan:
    return run_in_thread(ImportPlanner(parsed_file, records).build_plan)


def preview_import(actor: User, upload: FileStorage) -> ImportPreview:
    parsed_file = parse_upload(actor, upload)
    plan = plan_import(parsed_file, load_existing_records(actor, parsed_file, lock=False))
    return run_in_thread(build_preview, parsed_file, plan)


def confirm_import(actor: User, upload: FileStorage, digest: str) -> ImportCounts:
    """Plan again under the locks, and write only if the plan is the one that was previewed."""
    parsed_file = parse_upload(actor, upload)
    lock_organization(actor)
    records = load_existing_records(actor, parsed_file, lock=True)
    plan = plan_import(parsed_file, records)
    counts = count_changes(plan)
    if plan == ImportPlan() and not parsed_file.errors:
        # Also answers the repetition of a request whose response was lost.
        return counts

    outdated_error = ConflictError("import_outdated")
    if compute_digest(plan) != digest:
        raise outdated_error
    if parsed_file.errors:
        raise ConflictError("import_has_errors")
    with raise_on_duplicate(outdated_error):
        write_plan(actor, plan, records)
    changes = {name: (None, count) for name, count in counts.model_dump().items() if count}
    file_name = (upload.filename or "")[:MAX_FILE_NAME_LENGTH]
    record_audit_entry(actor, AuditAction.IMPORT_APPLIED, uuid4(), file_name, changes)
    return counts
