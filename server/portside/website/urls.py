from django.urls import path

from portside.website.views import sign_in

app_name = "website"
urlpatterns = [
    path("sign-in", sign_in.request_code, name="sign-in"),
    path("sign-in/code", sign_in.enter_code, name="enter-code"),
    path("sign-in/resend", sign_in.resend_code, name="resend-code"),
    path("sign-in/name", sign_in.choose_name, name="choose-name"),
    path("app-sign-in", sign_in.sign_in_from_app, name="app-sign-in"),
    path("sign-out", sign_in.sign_out, name="sign-out"),
]
