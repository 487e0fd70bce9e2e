from collections.abc import Mapping
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string


def build_email(
    *, recipient: str, subject: str, template_name: str, context: Mapping[str, Any]
) -> EmailMultiAlternatives:
    """Render `<template_name>.txt` and `<template_name>.html` in the active language."""
    full_context = {**context, "subject": subject}
    email = EmailMultiAlternatives(
        subject=" ".join(subject.split()),
        body=render_to_string(f"{template_name}.txt", full_context),
        to=[recipient],
    )
    email.attach_alternative(render_to_string(f"{template_name}.html", full_context), "text/html")
    return email
