from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
