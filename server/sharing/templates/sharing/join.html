{% extends "sharing/page.html" %}

{% block title %}Join a file{% endblock %}

{% block content %}
<div>
  <h1>You’re invited</h1>
  <p>Someone has shared a file of ideas with you. This is your code to join it.</p>
</div>
<p class="code" translate="no">{{ code }}</p>
<a class="primary" href="sparkfold://join/{{ code }}">Open in Sparkfold</a>
{% endblock %}

{% block note %}New to Sparkfold? Get the app on your phone, tap “Join” and enter the code.{% endblock %}
