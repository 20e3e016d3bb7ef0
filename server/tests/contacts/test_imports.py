import io
import zipfile

import openpyxl
import pytest

from alaorden.attachments.models import Attachment
from alaorden.contacts.imports import batches, jobs
from alaorden.contacts.models import Contact, OptOutSource
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.database import count_rows, fetch_all
from tests.support.jobs import run_jobs

HEADER = "Nombre;Celular;Correo;Etiquetas;Baja\n"


def preview_file(api, content):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    import_id = api.post("/contacts/imports", data={"file": (file, "clientes.csv")}).json["id"]
    run_jobs()
    return api.get(f"/contacts/imports/{import_id}").json


def start_import(api, preview, **body):
    mapping = [column["field"] for column in preview["columns"]]
    return api.post(f"/contacts/imports/{preview['id']}/start", {"mapping": mapping, **body})


def import_file(api, content, **body):
    preview = preview_file(api, content)
    start_import(api, preview, **body)
    run_jobs()
    return api.get(f"/contacts/imports/{preview['id']}").json


def list_skipped_rows(api, result):
    items = api.get(f"/contacts/imports/{result['id']}/skipped-rows").json["items"]
    return [(item["rowNumber"], item["reason"], item["value"]) for item in items]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig"])
def test_csv_saved_by_excel_keeps_its_accents(api, encoding):
    import_file(api, "Nombre,Teléfono\r\nBegoña Ibáñez,3005550104\r\n".encode(encoding))
    (contact,) = fetch_all(Contact)
    assert (contact.name, contact.phone) == ("Begoña Ibáñez", "+573005550104")


def test_preview_suggests_a_mapping_and_imports_nothing(api):
    preview = preview_file(api, "Celular;Barrio\n3005550101;Suba\n3005550102;Bosa")
    assert (preview["status"], preview["rowCount"], count_rows(Contact)) == ("ready", 2, 0)
    assert preview["columns"][0] == {
        "header": "Celular",
        "samples": ["3005550101", "3005550102"],
        "field": "phone",
    }


def test_chosen_mapping_and_tags_are_applied(api):
    import_file(api, "Celular;Barrio\n3005550101;Suba", mapping=["phone", "tags"], tags=["Feria"])
    assert fetch_all(Contact)[0].tags == ["Suba", "Feria"]


def test_skipped_rows_are_listed_with_their_reasons(api):
    result = import_file(api, HEADER + "Ana;3005550101\nLuz;5,73006E+11\n\nSol\nAna;300 555 0101")
    assert list_skipped_rows(api, result) == [
        (3, "truncated_phone", "5,73006E+11"),
        (5, "missing_phone_and_email", "Sol"),
        (6, "duplicate_row", "Ana, +573005550101"),
    ]


def test_importing_twice_adds_nothing(api):
    content = HEADER + "Ana;3005550101;casa@example.com;Suba\nLuz;3005550102;casa@example.com"
    import_file(api, content)
    result = import_file(api, content)
    assert (result["unchangedCount"], count_rows(Contact)) == (2, 2)


def test_import_never_clears_an_opt_out(api, workspace):
    contact = factories.create_contact(workspace, phone="+573005550101", opt_out=True)
    import_file(api, HEADER + "Ana;3005550101;;;no")
    assert contact.opt_out


def test_opt_out_in_a_repeated_row_is_applied(api):
    import_file(api, HEADER + "Ana;3005550101;;;no\nAna;3005550101;;;sí")
    assert fetch_all(Contact)[0].opt_out


def test_existing_contact_is_completed_but_not_overwritten(api, workspace):
    contact = factories.create_contact(workspace, "Ana Rojas", email="ana@example.com")
    result = import_file(api, HEADER + "Anita;3005550101;ANA@example.com")
    assert (contact.name, contact.phone, result["updatedCount"]) == (
        "Ana Rojas",
        "+573005550101",
        1,
    )


def test_phone_displaced_by_a_merge_is_not_imported_again(api, workspace):
    contact = factories.create_contact(workspace, phone="+573005550101")
    duplicate = factories.create_contact(workspace, phone="+573005550102")
    api.post(f"/contacts/{contact.id}/merge", {"sourceId": duplicate.id})
    import_file(api, HEADER + "Ana;3005550102")
    assert count_rows(Contact) == 1


def test_file_past_the_row_limit_is_refused(api):
    preview = preview_file(api, HEADER + "Ana;3005550101\n" * 100_001)
    assert (preview["status"], preview["errorCode"]) == ("failed", "too_many_rows")


def test_mapping_without_a_phone_or_email_is_refused(api):
    preview = preview_file(api, "Nombre;Celular\nAna;3005550101")
    assert (
        start_import(api, preview, mapping=["name", None]).json["code"] == "mapping_needs_address"
    )


def test_import_cannot_be_started_twice(api):
    preview = preview_file(api, HEADER + "Ana;3005550101")
    start_import(api, preview)
    assert start_import(api, preview).status_code == 409


def test_interrupted_import_continues_after_its_last_batch(api, monkeypatch):
    preview = preview_file(api, HEADER + "Ana;3005550101\nLuz;3005550102")
    start_import(api, preview)
    monkeypatch.setattr(jobs, "BATCH_SIZE", 1)
    insert_records = batches.insert_records

    def fail_on_second_batch(workspace_id, contacts):
        if contacts[0].name == "Luz":
            raise ConnectionError
        insert_records(workspace_id, contacts)

    with monkeypatch.context() as patch:
        patch.setattr(batches, "insert_records", fail_on_second_batch)
        with pytest.raises(ConnectionError):
            run_jobs()
    run_jobs()
    result = api.get(f"/contacts/imports/{preview['id']}").json
    assert (result["status"], result["createdCount"], result["processedCount"]) == ("done", 2, 2)


def test_teammate_cannot_read_an_import(api, agent_api):
    preview = preview_file(api, HEADER + "Ana;3005550101")
    assert agent_api.get(f"/contacts/imports/{preview['id']}").status_code == 404


def test_exported_cells_cannot_run_as_formulas(api, workspace):
    factories.create_contact(workspace, "=1+1", phone="+573005550101")
    assert '"\'=1+1";"\'+573005550101"' in api.get("/contacts/export").text


def test_export_imports_into_another_workspace_unchanged(api, workspace):
    columns = {
        "phone": "+573005550101",
        "tags": ["Suba", "VIP"],
        "notes": "- a\nb",
        "opt_out": True,
    }
    factories.create_contact(workspace, "Begoña", **columns)
    import_file(ApiClient(factories.create_owner()), api.get("/contacts/export").data)
    (copy,) = fetch_all(Contact, Contact.workspace_id != workspace.id)
    assert {name: getattr(copy, name) for name in columns} == columns


def test_completing_a_contact_keeps_the_origin_of_their_opt_out(api, workspace):
    contact = factories.create_contact(
        workspace, phone="+573005550101", opt_out=True, opt_out_source=OptOutSource.REPLY
    )
    import_file(api, HEADER + "Ana;3005550101;ana@example.com;;sí")
    assert (contact.email, contact.opt_out_source) == ("ana@example.com", OptOutSource.REPLY)


def test_erasing_a_contact_deletes_the_report_that_names_them(api):
    result = import_file(api, b"Nombre,Celular\nAna Rojas,3005550104")

    api.delete(f"/contacts/{fetch_all(Contact)[0].id}")

    assert api.get(f"/contacts/imports/{result['id']}").status_code == 404


@pytest.mark.parametrize("row", ["Ana;3005550101;;;", "Ana;;ana@example.com;;"])
def test_import_restores_the_opt_out_of_an_erased_contact(api, workspace, row):
    contact = factories.create_contact(
        workspace, phone="+573005550101", email="ana@example.com", opt_out=True
    )
    api.delete(f"/contacts/{contact.id}")
    import_file(api, f"{HEADER}{row}\nLuis;3005550102;;;\n")
    assert {item.name: item.opt_out for item in fetch_all(Contact)} == {"Ana": True, "Luis": False}


def test_finished_import_keeps_no_file(api):
    import_file(api, HEADER + "Ana;3005550101")
    assert count_rows(Attachment) == 0


def test_malformed_file_is_refused_with_its_row(api):
    preview = preview_file(api, HEADER + 'Ana;3005550101\n"Luz;3005550102')
    assert (preview["errorCode"], preview["errorRowNumber"]) == ("malformed_csv", 3)


def test_workbook_with_expanding_xml_entities_is_refused(api):
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    file = io.BytesIO()
    with zipfile.ZipFile(file, "w") as archive:
        content_types = f'<!DOCTYPE a [<!ENTITY e0 "text">{entities}]><a>&e10;</a>'
        archive.writestr("[Content_Types].xml", content_types)
    assert preview_file(api, file.getvalue())["errorCode"] == "unsupported_format"


def test_other_sheet_can_be_imported(api):
    workbook, file = openpyxl.Workbook(write_only=True), io.BytesIO()
    for sheet_name, phone in (("Suba", 3005550101), ("Bosa", 3005550102)):
        sheet = workbook.create_sheet(sheet_name)
        sheet.append(["Nombre", "Celular"])
        sheet.append(["Ana", phone])
    workbook.save(file)
    preview = preview_file(api, file.getvalue())

    api.patch(f"/contacts/imports/{preview['id']}", {"sheetName": "Bosa"})
    run_jobs()
    start_import(api, preview)
    run_jobs()

    assert [contact.phone for contact in fetch_all(Contact)] == ["+573005550102"]


def test_quotes_and_backslashes_are_stored_unchanged(api):
    import_file(api, HEADER + '"Ana ""la flaca"" \\n";3005550101;;{VIP} a\\b "x",NULL')
    (contact,) = fetch_all(Contact)
    assert (contact.name, contact.tags) == ('Ana "la flaca" \\n', ['{VIP} a\\b "x"', "NULL"])
