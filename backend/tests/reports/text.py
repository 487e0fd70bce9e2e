from html.parser import HTMLParser


class ParsedHtml(HTMLParser):
    """The visible text of an HTML document, its element names and the URLs that it refers to."""

    def __init__(self, html: str) -> None:
        super().__init__()
        self.tags: set[str] = set()
        self.urls: set[str] = set()
        self._fragments: list[str] = []
        self.feed(html)

    @property
    def text(self) -> str:
        return " ".join(" ".join(self._fragments).split())

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.tags.add(tag)
        self.urls.update(value or "" for name, value in attrs if name in {"href", "src"})

    def handle_data(self, data: str) -> None:
        if self.lasttag != "style":
            self._fragments.append(data)
