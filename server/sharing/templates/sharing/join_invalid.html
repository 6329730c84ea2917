{% extends "sharing/page.html" %}

{% block title %}Check your link{% endblock %}

{% block content %}
<div>
  <h1>Check your link</h1>
  <p>Part of it seems to be missing. Ask for the link again, or enter the six-character code in the app.</p>
</div>
<a class="primary" href="sparkfold://">Open Sparkfold</a>
{% endblock %}

{% block note %}New to Sparkfold? Get the app on your phone first.{% endblock %}
