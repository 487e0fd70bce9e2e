from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend


class TerminalEmailBackend(EmailBackend):
    """Prints an email's recipients, subject and plain text, without its MIME encoding."""

    def write_message(self, message: EmailMessage) -> None:
        recipients = ", ".join(message.to)
        self.stream.write(f"\nEmail to {recipients}: {message.subject}\n\n{message.body}\n")
