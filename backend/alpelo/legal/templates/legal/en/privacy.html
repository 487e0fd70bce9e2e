{% extends "core/page.html" %}

{% block title %}Privacy policy{% endblock %}

{% block header %}
  <h1>Privacy policy</h1>
  <p>Processing of personal data, Colombian Law 1581 of 2012 · Version {{ policy_version }}</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>In short</h2>
    <ul>
      <li>We use your data only to keep your pets’ record and share it with the people you choose.</li>
      <li>There are no ads and no trackers, and we sell no data.</li>
      <li>You can export your data or delete your account from Settings at any time.</li>
    </ul>
  </section>
  <section class="card">
    <h2>1. Who is responsible</h2>
    <p>{{ entity_name }}, of {{ entity_address }}, telephone {{ entity_phone }}, is the data controller. Our support team handles inquiries and claims at <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
  <section class="card">
    <h2>2. What data we process</h2>
    <ul>
      <li><strong>Your account:</strong> email, name, language, the date and version of your consent and, if you use them, your Apple or Google identifier.</li>
      <li><strong>Your household:</strong> name, country, time zone, members and their roles.</li>
      <li><strong>What you log:</strong> your pets’ health data, photos, documents, clinics and expenses, and who logged each record.</li>
      <li><strong>Your plan:</strong> the identifier and status of the purchase. We never receive your card details.</li>
      <li><strong>Support and security:</strong> the feedback you send, your IP address to limit abuse, and crash reports, which can carry a random installation identifier but not your name, email or records.</li>
    </ul>
    <p>We ask for no sensitive data. Avoid uploading documents that contain any. AlPelo is for people aged 18 or over.</p>
  </section>
  <section class="card">
    <h2>3. What we use it for</h2>
    <ul>
      <li>Verifying your identity and keeping you signed in.</li>
      <li>Storing the record and syncing it among the members of your household.</li>
      <li>Creating the vet links and reports that you ask for.</li>
      <li>Sending you sign-in codes and, if your plan includes it, the Monday summary, which you can turn off.</li>
      <li>Checking your subscription, answering your messages and fixing crashes.</li>
    </ul>
    <p>Reminders are scheduled on your phone, and the text of vaccine stickers is read on your phone.</p>
  </section>
  <section class="card">
    <h2>4. Who can see it</h2>
    <ul>
      <li><strong>The members of your household</strong> see its records and your name.</li>
      <li><strong>Anyone with a vet link</strong> sees what that link covers until it expires or is revoked. It never includes expenses or email addresses.</li>
      <li><strong>Our processors</strong> for hosting, email delivery and crash reports (Sentry) handle data on our behalf and may be outside Colombia. By accepting this policy you authorize that transmission.</li>
      <li><strong>Apple and Google</strong> take part when you sign in with them or buy a plan.</li>
      <li><strong>Google ML Kit</strong> reads vaccine stickers and QR codes on Android phones. The images and their text are not sent to Google. ML Kit would send it technical data about its own use (the device model, the app version, an installation identifier and performance figures), so we remove the component that uploads them. The iPhone app does not contain ML Kit.</li>
      <li><strong>Authorities</strong>, when the law requires it.</li>
    </ul>
  </section>
  <section class="card">
    <h2>5. How long we keep it</h2>
    <p>We keep your data while you have an account. A deleted record is erased for good after 30 days. When a household or an account is deleted, its data is erased at once; what you logged in other people’s households stays, without your name. Backups can hold a copy for up to 30 more days.</p>
  </section>
  <section class="card">
    <h2>6. Your rights</h2>
    <ul>
      <li>To know, update and correct your data, and to access it free of charge.</li>
      <li>To ask for proof of your consent and to learn how we have used your data.</li>
      <li>To withdraw your consent and have your data erased.</li>
      <li>To complain to the Superintendencia de Industria y Comercio, once you have raised the matter with us.</li>
    </ul>
  </section>
  <section class="card">
    <h2>7. How to exercise them</h2>
    <p>In Settings you can change your name, export your data and <a href="/legal/delete-account?language=en">delete your account</a>. You can also write to <a href="mailto:{{ support_email }}">{{ support_email }}</a> from your account’s address and tell us what you need.</p>
    <p>We answer inquiries within 10 business days, extendable by 5, and claims within 15 business days, extendable by 8. If we need the extension, we will tell you why.</p>
  </section>
  <section class="card">
    <h2>8. Validity and changes</h2>
    <p>This policy applies from January 1, 2027, and the database is kept for as long as we provide the service. We will tell you before any substantial change, and ask for your consent again if the purpose changes.</p>
  </section>
{% endblock %}
