{% extends "core/mail.html" %}

{% block heading %}<bdi>{{ owner_name }}</bdi> shared a file with you{% endblock %}

{% block content %}
<div class="fill" style="margin:20px 0;padding:16px;border-radius:10px;background:#f5f5f5">
  <p dir="auto" style="margin:0 0 2px;font-size:17px;line-height:24px;font-weight:600">{{ title }}</p>
  <p class="secondary" style="margin:0;color:#4a4a4a;font-size:13px;line-height:18px">{{ can_edit|yesno:"You can add your ideas,You can read it" }}</p>
</div>
<p class="secondary" style="margin:0 0 20px;color:#4a4a4a">Sign in to Sparkfold as <strong class="primary" style="color:#1a1a1a;font-weight:600">{{ email }}</strong> and you’ll find it under “Shared with me”.</p>
<a class="button" href="{{ open_url }}" style="display:block;padding:14px;border-radius:10px;background:#1a1a1a;color:#ffffff;font-weight:600;line-height:20px;text-align:center;text-decoration:none">Open Sparkfold</a>
{% endblock %}

{% block footer %}{{ owner_email }} invited you. If you weren’t expecting this, you can ignore it.{% endblock %}
