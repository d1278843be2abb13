from django.urls import path

from accounts.views import account, auth, profile

urlpatterns = [
    path("auth/signup", auth.SignUpView.as_view()),
    path("auth/login", auth.SignInView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/password-reset", auth.PasswordResetRequestView.as_view()),
    path("auth/password-reset/confirm", auth.PasswordResetView.as_view()),
    path("account", account.AccountView.as_view()),
    path("profile", profile.ProfileView.as_view()),
    path("profile/logo", profile.LogoView.as_view()),
    path("logos/<str:token>", profile.LogoImageView.as_view(), name="logo"),
]
