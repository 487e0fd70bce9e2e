from django.urls import path

from alpelo.files.views import FileDownloadView, FileUploadView

urlpatterns = [
    path("files", FileUploadView.as_view()),
    path("files/<uuid:key>", FileDownloadView.as_view()),
]
