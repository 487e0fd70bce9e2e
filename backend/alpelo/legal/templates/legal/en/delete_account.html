{% extends "core/page.html" %}

{% block title %}Delete your account{% endblock %}

{% block header %}
  <h1>Delete your account</h1>
  <p>You can do it in the app, in a couple of minutes.</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>In the app</h2>
    <ol>
      <li>Open <strong>Settings</strong>. If you want a copy, tap <strong>Export my data</strong>.</li>
      <li>Tap <strong>Delete account</strong>.</li>
      <li>If you own a household, transfer it to another member or delete it.</li>
      <li>Confirm. This cannot be undone.</li>
    </ol>
  </section>
  <section class="card">
    <h2>If you no longer have the app</h2>
    <p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a> from your account’s address. We will delete it within 15 business days.</p>
  </section>
  <section class="card">
    <h2>What is erased and what stays</h2>
    <p>We erase your email, name, sessions, link to Apple or Google and feedback at once. Deleting a household erases its pets, records, photos and documents.</p>
    <p>What you logged in other people’s households stays, credited to “former member”.</p>
  </section>
  <section class="card">
    <h2>Your subscription</h2>
    <p>Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play to stop being charged.</p>
  </section>
{% endblock %}
