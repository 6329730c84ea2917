{% extends "core/mail.html" %}

{% block heading %}Your sign-in code{% endblock %}

{% block content %}
<p class="secondary" style="margin:0;color:#4a4a4a">Enter this code in Sparkfold to sign in.</p>
<p class="fill" style="margin:20px 0;padding:18px 0 18px 8px;border-radius:10px;background:#f5f5f5;font-size:34px;line-height:40px;font-weight:600;letter-spacing:8px;text-align:center">{{ code }}</p>
<p class="secondary" style="margin:0;color:#4a4a4a">It works once, for the next {{ lifetime_minutes }} minutes. Please keep it to yourself.</p>
{% endblock %}

{% block footer %}Didn’t ask for a code? You can ignore this message: nobody can sign in without it.{% endblock %}
