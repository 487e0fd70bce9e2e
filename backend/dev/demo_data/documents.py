import io
import uuid

import pikepdf
from django.core.files.base import ContentFile

from alpelo.documents.models import Document, DocumentType
from alpelo.documents.services import save_document
from alpelo.files.services import store_file
from alpelo.pets.models import Pet
from dev.demo_data.context import DemoContext

LAB_RESULT_PASSWORD = "1020304050"

Sheet = tuple[str, list[str]]

HISTORY: Sheet = (
    "Historia clínica",
    ["Motivo: convulsión de un minuto.", "Examen físico sin hallazgos.", "Plan: cuadro hemático."],
)
BLOOD_COUNT: Sheet = (
    "Cuadro hemático",
    [
        "Hematocrito: 46 %",
        "Hemoglobina: 15,4 g/dL",
        "Leucocitos: 9.800/µL",
        "Plaquetas: 310.000/µL",
    ],
)
CHEMISTRY: Sheet = ("Química sanguínea", ["Creatinina: 0,9 mg/dL", "ALT: 42 U/L"])
PRESCRIPTION: Sheet = (
    "Fórmula médica",
    ["Gotas óticas: 3 gotas en cada oído.", "Control en 7 días."],
)


def seed_documents(demo: DemoContext) -> None:
    dog, cat = demo.dog, demo.cat
    _add_document(demo, dog, "Historia de urgencias", DocumentType.RECORD, _build_pdf([HISTORY]))
    _add_document(
        demo, dog, "Exámenes de sangre", DocumentType.LAB, _build_pdf([BLOOD_COUNT, CHEMISTRY])
    )
    _add_document(demo, cat, "Gotas óticas", DocumentType.PRESCRIPTION, _build_pdf([PRESCRIPTION]))
    _add_document(
        demo,
        cat,
        f"Cuadro hemático (clave {LAB_RESULT_PASSWORD})",
        DocumentType.LAB,
        _build_pdf([BLOOD_COUNT], password=LAB_RESULT_PASSWORD),
    )


def _add_document(
    demo: DemoContext, pet: Pet, title: str, document_type: DocumentType, content: bytes
) -> None:
    stored_file = store_file(
        household=demo.write.household,
        user=demo.owner,
        key=uuid.uuid4(),
        upload=ContentFile(content),
    )
    document = demo.build_record(Document, pet, title=title, type=document_type, file=stored_file)
    save_document(write=demo.write, document=document)


def _build_pdf(sheets: list[Sheet], password: str | None = None) -> bytes:
    pdf = pikepdf.new()
    font = pikepdf.Dictionary(
        Type=pikepdf.Name.Font,
        Subtype=pikepdf.Name.Type1,
        BaseFont=pikepdf.Name.Helvetica,
        Encoding=pikepdf.Name.WinAnsiEncoding,
    )
    for heading, lines in sheets:
        body = " ".join(f"({line}) '" for line in ["Veterinaria El Parque (ejemplo)", "", *lines])
        operators = f"BT 72 700 Td 32 TL /Body 28 Tf ({heading}) Tj /Body 18 Tf {body} ET"
        page = pdf.add_blank_page()
        page.obj.Resources = pikepdf.Dictionary(Font=pikepdf.Dictionary(Body=font))
        page.obj.Contents = pdf.make_stream(operators.encode("cp1252"))
    encryption = pikepdf.Encryption(user=password, owner=password) if password else None
    output = io.BytesIO()
    pdf.save(output, encryption=encryption)
    return output.getvalue()
