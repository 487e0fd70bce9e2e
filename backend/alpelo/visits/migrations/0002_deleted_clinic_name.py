from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="visit",
            name="deleted_clinic_name",
            field=models.CharField(blank=True, max_length=120),
        ),
    ]
