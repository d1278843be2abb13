{% extends "billing/page.html" %}

{% block content %}
<h1>{{ title }}</h1>
<p>No payment is taken.</p>
<form method="post">
  {% for value, label in choices.items %}
  <button class="button" name="choice" value="{{ value }}">{{ label }}</button>
  {% endfor %}
</form>
{% endblock %}
