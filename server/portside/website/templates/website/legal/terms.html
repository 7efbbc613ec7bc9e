{% extends "website/legal/base.html" %}
{% load website %}
{% block title %}Terms of use{% endblock %}
{% block heading %}Terms of use{% endblock %}
{% block text %}
  <p>These terms are between you and {{ operator_name }}. They cover the Portside app and this website.</p>
  <h2>Your account</h2>
  <p>You sign in with a code sent to your email address, so keep that mailbox secure. An account is for one person. You can delete it at any time from {% include "website/includes/account_link.html" %} or the app’s Settings.</p>
  <h2>Subscriptions</h2>
  <p>The paid tier and Crews are sold by the month on this website. A subscription that renews does so until you cancel it. After you cancel, you keep the time that you’ve paid for.</p>
  <p>Downloads are for listening in the app while you have the paid tier. If it lapses they are locked, and after 30 days they are removed.</p>
  <h2>Where your money goes</h2>
  <p>{{ share_percent }}% of what we earn from you, after tax, is divided among the artists you played that month, by listening time. A play counts from 30 seconds. In a month with no plays, that money carries into your next month. {{ share_percent }}% of a Crew fee goes to that Crew’s artist.</p>
  <h2>Artists</h2>
  <p>You keep the rights to your music, and allow us to encode, stream and offer it for offline play in the app until you take it down. You confirm that you hold those rights and that people, not AI, made every release. We transfer your earnings once they reach {{ minimum_transfer_cents|format_cents }}.</p>
  <h2>What isn’t allowed</h2>
  <ul>
    <li>AI-generated music, or music that you don’t have the rights to.</li>
    <li>Harassment, hate, threats, sexual content, spam or anything unlawful.</li>
    <li>Faking plays, ad views or reports, or copying audio out of the service.</li>
  </ul>
  <p>Anyone can report content or block a user. Moderators may hide tracks, remove posts, stop an account from posting or suspend an artist. To appeal, <a href="/contact">contact us</a>.</p>
{% endblock %}
