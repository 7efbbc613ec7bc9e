<p class="date-badge"><span class="overline">{{ show.starts_at|date:"M" }}</span><strong>{{ show.starts_at|date:"j" }}</strong></p>
