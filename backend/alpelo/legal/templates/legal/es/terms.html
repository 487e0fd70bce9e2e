{% extends "core/page.html" %}

{% block title %}Términos de uso{% endblock %}

{% block header %}
  <h1>Términos de uso</h1>
  <p>Versión {{ policy_version }}</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>AlPelo no reemplaza al veterinario</h2>
    <p>AlPelo no diagnostica, no formula ni calcula dosis. Las fechas sugeridas son un punto de partida: confírmalas con tu veterinario. El historial lo escribe tu familia y no reemplaza un certificado firmado por un veterinario. En una urgencia, llama a una clínica.</p>
  </section>
  <section class="card">
    <h2>1. El servicio</h2>
    <p>{{ entity_name }} ofrece AlPelo para llevar y compartir el historial de salud de tus mascotas. Al crear una cuenta aceptas estos términos y declaras tener 18 años o más.</p>
  </section>
  <section class="card">
    <h2>2. Tu cuenta y tu hogar</h2>
    <p>Cuida el acceso a tu correo y a tu celular. Los propietarios de un hogar deciden quién entra, con qué rol y qué enlaces se comparten. Cualquier persona que tenga un enlace vigente para el veterinario puede abrirlo.</p>
  </section>
  <section class="card">
    <h2>3. Tu contenido</h2>
    <p>Lo que registras es tuyo. Nos autorizas a guardarlo y mostrarlo solo para prestar el servicio. No subas contenido ilegal o ajeno ni intentes acceder a otros hogares; podemos suspender las cuentas que lo hagan.</p>
  </section>
  <section class="card">
    <h2>4. Recordatorios</h2>
    <p>Los recordatorios dependen de los permisos, la batería y los ajustes de tu celular, y pueden retrasarse o no llegar. Antes de dar una dosis, revisa en la app si alguien ya la dio.</p>
  </section>
  <section class="card">
    <h2>5. Planes y pagos</h2>
    <ul>
      <li>Los planes pagos son suscripciones mensuales o anuales que cobra App Store o Google Play al precio que ves antes de comprar.</li>
      <li>Se renuevan automáticamente hasta que las canceles en la tienda. Eliminar la app o la cuenta no las cancela.</li>
      <li>Los reembolsos se piden en la tienda, sin perjuicio de tus derechos como consumidor (Ley 1480 de 2011).</li>
      <li>Bajar de plan nunca borra registros, documentos ni fotos.</li>
    </ul>
  </section>
  <section class="card">
    <h2>6. Disponibilidad</h2>
    <p>Trabajamos para que AlPelo esté siempre disponible, pero puede haber interrupciones, y podemos pedirte que actualices la app. Puedes exportar tus datos y eliminar tu cuenta cuando quieras.</p>
  </section>
  <section class="card">
    <h2>7. Cambios, ley y contacto</h2>
    <p>Te avisaremos antes de cualquier cambio sustancial. Estos términos se rigen por la ley colombiana. Escríbenos a <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
{% endblock %}
