from django.urls import path

from alpelo.feedback.views import FeedbackView

urlpatterns = [path("feedback", FeedbackView.as_view())]
