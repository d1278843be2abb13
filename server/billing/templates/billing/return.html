{% extends "billing/page.html" %}

{% block head %}<meta http-equiv="refresh" content="0; url={{ app_url }}" />{% endblock %}

{% block content %}
<h1>Back to Scopewright</h1>
<p>The app shows your current plan.</p>
<a class="button" href="{{ app_url }}">Open Scopewright</a>
{% endblock %}
