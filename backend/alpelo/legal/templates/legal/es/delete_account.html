{% extends "core/page.html" %}

{% block title %}Eliminar tu cuenta{% endblock %}

{% block header %}
  <h1>Eliminar tu cuenta</h1>
  <p>Puedes hacerlo desde la app, en un par de minutos.</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>Desde la app</h2>
    <ol>
      <li>Abre <strong>Ajustes</strong>. Si quieres una copia, toca <strong>Exportar mis datos</strong>.</li>
      <li>Toca <strong>Eliminar cuenta</strong>.</li>
      <li>Si algún hogar está a tu nombre, transfiérelo a otro miembro o elimínalo.</li>
      <li>Confirma. No se puede deshacer.</li>
    </ol>
  </section>
  <section class="card">
    <h2>Si ya no tienes la app</h2>
    <p>Escribe a <a href="mailto:{{ support_email }}">{{ support_email }}</a> desde el correo de tu cuenta. La eliminaremos en máximo 15 días hábiles.</p>
  </section>
  <section class="card">
    <h2>Qué se borra y qué queda</h2>
    <p>Borramos de inmediato tu correo, tu nombre, tus sesiones, tu vínculo con Apple o Google y tus comentarios. Al eliminar un hogar se borran sus mascotas, registros, fotos y documentos.</p>
    <p>Lo que registraste en hogares de otras personas se conserva, sin tu nombre.</p>
  </section>
  <section class="card">
    <h2>Tu suscripción</h2>
    <p>Eliminar la cuenta no cancela una suscripción. Cancélala en App Store o Google Play para que no te sigan cobrando.</p>
  </section>
{% endblock %}
