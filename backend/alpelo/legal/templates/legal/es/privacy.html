{% extends "core/page.html" %}

{% block title %}Política de privacidad{% endblock %}

{% block header %}
  <h1>Política de privacidad</h1>
  <p>Tratamiento de datos personales, Ley 1581 de 2012 · Versión {{ policy_version }}</p>
{% endblock %}

{% block content %}
  <section class="card">
    <h2>En pocas palabras</h2>
    <ul>
      <li>Usamos tus datos solo para llevar el historial de tus mascotas y compartirlo con quien tú elijas.</li>
      <li>No hay publicidad ni rastreadores, y no vendemos datos.</li>
      <li>Puedes exportar tus datos o eliminar tu cuenta desde Ajustes cuando quieras.</li>
    </ul>
  </section>
  <section class="card">
    <h2>1. Quién es el responsable</h2>
    <p>{{ entity_name }}, con domicilio en {{ entity_address }} y teléfono {{ entity_phone }}, es el responsable del tratamiento. Nuestro equipo de soporte atiende consultas y reclamos en <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  </section>
  <section class="card">
    <h2>2. Qué datos tratamos</h2>
    <ul>
      <li><strong>Tu cuenta:</strong> correo, nombre, idioma, la fecha y la versión de tu autorización y, si los usas, tu identificador de Apple o de Google.</li>
      <li><strong>Tu hogar:</strong> nombre, país, zona horaria, miembros y sus roles.</li>
      <li><strong>Lo que registras:</strong> datos de salud de tus mascotas, fotos, documentos, clínicas y gastos, y quién hizo cada registro.</li>
      <li><strong>Tu plan:</strong> el identificador y el estado de la compra. Nunca recibimos los datos de tu tarjeta.</li>
      <li><strong>Soporte y seguridad:</strong> los comentarios que nos envías, tu dirección IP para limitar abusos e informes de fallos, que pueden llevar un identificador aleatorio de la instalación, pero no tu nombre, tu correo ni tus registros.</li>
    </ul>
    <p>No pedimos datos sensibles. Evita subir documentos que los contengan. AlPelo es para mayores de 18 años.</p>
  </section>
  <section class="card">
    <h2>3. Para qué los usamos</h2>
    <ul>
      <li>Verificar tu identidad y mantener tu sesión.</li>
      <li>Guardar el historial y sincronizarlo entre los miembros de tu hogar.</li>
      <li>Crear los enlaces para el veterinario y los informes que pidas.</li>
      <li>Enviarte códigos de acceso y, si tu plan lo incluye, el resumen de los lunes, que puedes apagar.</li>
      <li>Comprobar tu suscripción, responder tus mensajes y corregir fallos.</li>
    </ul>
    <p>Los recordatorios se programan en tu celular, y el texto de los stickers de vacunas se lee en tu celular.</p>
  </section>
  <section class="card">
    <h2>4. Quién puede verlos</h2>
    <ul>
      <li><strong>Los miembros de tu hogar</strong> ven sus registros y tu nombre.</li>
      <li><strong>Quien tenga un enlace para el veterinario</strong> ve lo que ese enlace incluye hasta que venza o se revoque. Nunca incluye gastos ni correos.</li>
      <li><strong>Nuestros encargados</strong> de alojamiento, envío de correo e informes de fallos (Sentry) tratan datos por cuenta nuestra y pueden estar fuera de Colombia. Al aceptar esta política autorizas esa transmisión.</li>
      <li><strong>Apple y Google</strong> intervienen cuando entras con ellos o compras un plan.</li>
      <li><strong>Google ML Kit</strong> lee los stickers de vacunas y los códigos QR en los celulares Android. Las imágenes y su texto no se envían a Google. ML Kit le enviaría datos técnicos sobre su propio uso (el modelo del dispositivo, la versión de la app, un identificador de instalación y cifras de rendimiento), por lo que quitamos el componente que los envía. La app para iPhone no contiene ML Kit.</li>
      <li><strong>Las autoridades</strong>, cuando la ley lo exija.</li>
    </ul>
  </section>
  <section class="card">
    <h2>5. Cuánto tiempo los guardamos</h2>
    <p>Guardamos tus datos mientras tengas cuenta. Un registro eliminado se borra de forma definitiva a los 30 días. Al eliminar un hogar o una cuenta, sus datos se borran de inmediato; lo que registraste en hogares de otras personas se conserva sin tu nombre. Las copias de seguridad pueden guardarlos hasta 30 días más.</p>
  </section>
  <section class="card">
    <h2>6. Tus derechos</h2>
    <ul>
      <li>Conocer, actualizar y rectificar tus datos, y acceder a ellos gratis.</li>
      <li>Pedir prueba de tu autorización y saber cómo hemos usado tus datos.</li>
      <li>Revocar la autorización y pedir que suprimamos tus datos.</li>
      <li>Presentar una queja ante la Superintendencia de Industria y Comercio, después de agotar el trámite con nosotros.</li>
    </ul>
  </section>
  <section class="card">
    <h2>7. Cómo ejercerlos</h2>
    <p>En Ajustes puedes cambiar tu nombre, exportar tus datos y <a href="/legal/delete-account?language=es">eliminar tu cuenta</a>. También puedes escribir a <a href="mailto:{{ support_email }}">{{ support_email }}</a> desde el correo de tu cuenta y contarnos qué necesitas.</p>
    <p>Respondemos las consultas en máximo 10 días hábiles, prorrogables por 5, y los reclamos en máximo 15 días hábiles, prorrogables por 8. Si necesitamos la prórroga, te explicaremos por qué.</p>
  </section>
  <section class="card">
    <h2>8. Vigencia y cambios</h2>
    <p>Esta política rige desde el 1 de enero de 2027, y la base de datos estará vigente mientras prestemos el servicio. Te avisaremos antes de cualquier cambio sustancial y pediremos una nueva autorización si cambia la finalidad.</p>
  </section>
{% endblock %}
