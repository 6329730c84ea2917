{% extends "sharing/page.html" %}

{% block title %}Open your invitation{% endblock %}

{% block content %}
<div>
  <h1>Your file is waiting</h1>
  <p>Sign in with the address that your invitation came to, then look under “Shared with me”.</p>
</div>
<a class="primary" href="sparkfold://">Open Sparkfold</a>
{% endblock %}

{% block note %}New to Sparkfold? Get the app on your phone first.{% endblock %}
