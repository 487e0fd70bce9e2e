from alpelo.clinics.models import Clinic
from alpelo.visits.models import Visit
from dev.demo_data.context import DemoContext


def seed_visits(demo: DemoContext) -> None:
    household = demo.write.household
    clinic = Clinic(household=household, name="Veterinaria El Parque", phone="+576015550142")
    emergency_clinic = Clinic(
        household=household, name="Urgencias Huellas 24 h", phone="+573105550142", emergency=True
    )
    demo.write.create_all([clinic, emergency_clinic])

    demo.add_record(
        Visit,
        demo.dog,
        on=demo.get_date(-190),
        clinic=emergency_clinic,
        reason="Convulsión",
        notes="Duró cerca de un minuto. Anotar la fecha y la duración si se repite.",
    )
    demo.add_record(
        Visit,
        demo.dog,
        on=demo.get_date(-2),
        clinic=clinic,
        reason="Herida en una pata",
        notes="Limpieza y antibiótico por 7 días. Evitar que se lama.",
        next_on=demo.get_date(9),
    )
    demo.add_record(
        Visit,
        demo.cat,
        on=demo.get_date(-1),
        clinic=clinic,
        reason="Se rasca las orejas",
        created_by=demo.recorder,
    )
