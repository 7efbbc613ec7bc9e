{% extends "website/legal/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block heading %}Privacy policy{% endblock %}
{% block text %}
  <p>{{ operator_name }} is responsible for the data that Portside keeps about you.</p>
  <h2>What we keep, and why</h2>
  <ul>
    <li><strong>Your email, display name, port and devices,</strong> to sign you in and show your local scene.</li>
    <li><strong>What you played, when and in which time zone,</strong> to pay your artists and to work out streaks and badges.</li>
    <li><strong>Likes, playlists, downloads, RSVPs, posts and reports,</strong> to show them again on every device.</li>
    <li><strong>Payments and completed ads,</strong> for our accounts. We don’t store card numbers.</li>
    <li><strong>An artist’s payout details,</strong> to transfer their earnings.</li>
  </ul>
  <p>If you allow it, the app uses your approximate location once to suggest a port. We don’t store it.</p>
  <h2>What others see</h2>
  <p>Your display name appears beside your posts and on your port’s leaderboard, which you can leave in Settings. Your email is never shown. Artists see their earnings and listener counts by city, without names.</p>
  <h2>Cookies</h2>
  <p>This website sets cookies only to keep you signed in, protect forms and show confirmations. It keeps plays in your browser until they have reached us, and your queue until you close the tab. It has no trackers.</p>
  <h2>Your choices</h2>
  <p>From {% include "website/includes/account_link.html" %} you can download your data, sign devices out and delete your account. Deletion removes your profile and what you wrote. Plays and payments stay without your name, so that artists are still paid. An artist’s payout details stay until no more money is due to them.</p>
  <p>For anything else, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
