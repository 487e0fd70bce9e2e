{% load i18n %}{# Chat apps build their preview from these tags, so they name no pet and no health data. #}
<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="description" content="{% translate "A family shared their pet's record with you. It opens without an app or an account." %}">
<meta property="og:site_name" content="AlPelo">
<meta property="og:title" content="{% translate "Pet health record" %}">
<meta property="og:description" content="{% translate "A family shared their pet's record with you. It opens without an app or an account." %}">
