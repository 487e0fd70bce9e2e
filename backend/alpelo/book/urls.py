from django.urls import path

from alpelo.book.views import BookView

urlpatterns = [path("pets/<uuid:pk>/book", BookView.as_view())]
