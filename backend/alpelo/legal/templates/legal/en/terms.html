{% extends "core/page.html" %}

{% block title %}Terms of use{% endblock %}

{% block header %}
  <h1>Terms of use</h1>
  <p>Version {{ policy_version }}</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>AlPelo does not replace your vet</h2>
    <p>AlPelo does not diagnose, prescribe or calculate doses. Suggested dates are a starting point: confirm them with your vet. The record is written by your family and does not replace a vet-signed certificate. In an emergency, call a clinic.</p>
  </section>
  <section class="card">
    <h2>1. The service</h2>
    <p>{{ entity_name }} offers AlPelo to keep and share your pets’ health record. By creating an account you accept these terms and state that you are 18 or over.</p>
  </section>
  <section class="card">
    <h2>2. Your account and household</h2>
    <p>Protect access to your email and your phone. A household’s owners decide who joins, with which role, and which links are shared. Anyone who has a live vet link can open it.</p>
  </section>
  <section class="card">
    <h2>3. Your content</h2>
    <p>What you log is yours. You allow us to store and show it only to provide the service. Do not upload content that is illegal or not yours, or try to access other households; we may suspend accounts that do.</p>
  </section>
  <section class="card">
    <h2>4. Reminders</h2>
    <p>Reminders depend on your phone’s permissions, battery and settings, and may be late or not arrive. Before giving a dose, check in the app whether someone already gave it.</p>
  </section>
  <section class="card">
    <h2>5. Plans and payments</h2>
    <ul>
      <li>Paid plans are monthly or yearly subscriptions, charged by the App Store or Google Play at the price shown before you buy.</li>
      <li>They renew automatically until you cancel them in the store. Deleting the app or your account does not cancel them.</li>
      <li>Refunds are requested from the store, without prejudice to your consumer rights (Colombian Law 1480 of 2011).</li>
      <li>Downgrading never deletes records, documents or photos.</li>
    </ul>
  </section>
  <section class="card">
    <h2>6. Availability</h2>
    <p>We work to keep AlPelo available, but there may be interruptions, and we may ask you to update the app. You can export your data and delete your account at any time.</p>
  </section>
  <section class="card">
    <h2>7. Changes, law and contact</h2>
    <p>We will tell you before any substantial change. These terms are governed by Colombian law. Write to us at <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
