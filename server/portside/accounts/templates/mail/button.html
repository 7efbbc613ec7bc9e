<p style="margin: 24px 0;">
  <a href="{{ url }}" style="display: inline-block; padding: 12px 24px; border-radius: 24px; background: #96431B; color: #F7F0E5; font-weight: 600; text-decoration: none;">{{ label }}</a>
</p>
