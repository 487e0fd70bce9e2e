from django.urls import path

from alpelo.billing.models import Store
from alpelo.billing.notifications import StoreNotificationView
from alpelo.billing.views import PetSelectionView, PurchaseView, SubscriptionView

urlpatterns = [
    path("households/<uuid:pk>/subscription", SubscriptionView.as_view()),
    path("households/<uuid:pk>/purchases", PurchaseView.as_view()),
    path("households/<uuid:pk>/active-pets", PetSelectionView.as_view()),
    *(
        path(f"store-notifications/{store}", StoreNotificationView.as_view(), {"store": store})
        for store in Store.values
    ),
]
