{% load website %}
<section class="landing-section">
  <header class="page-header">
    <p class="overline">Join</p>
    <h2>Artists get paid on both tiers</h2>
  </header>
  <div class="grid landing-plans">
    <article class="card stack">
      <h3>Free</h3>
      <p class="statistic">$0</p>
      <ul class="list check-list">
        <li>{% icon "check" %}One short video unlocks {{ reward_minutes }} minutes</li>
        <li>{% icon "check" %}Likes, playlists, shows and Local Talk</li>
        <li>{% icon "check" %}{{ share_percent }}% of the ad money goes to your artists</li>
      </ul>
      <a class="button button-outline" href="/library">Listen for free</a>
    </article>
    <article class="card card-accent stack">
      <h3>Paid</h3>
      <p><span class="statistic">{{ example.totals.revenue_cents|format_cents }}</span> <span class="muted">a month</span></p>
      <ul class="list check-list">
        <li>{% icon "check" %}Unlimited listening, no ads</li>
        <li>{% icon "check" %}Downloads for offline play</li>
        <li>{% icon "check" %}{{ example.totals.artist_pool_cents|format_cents }} a month goes to your artists</li>
      </ul>
      <a class="button" href="/account">Subscribe</a>
    </article>
    <article class="card stack">
      <h3>For artists</h3>
      <p class="statistic">Free to join</p>
      <ul class="list check-list">
        <li>{% icon "check" %}Upload albums and list your shows</li>
        <li>{% icon "check" %}Run a Crew at your own price</li>
        <li>{% icon "check" %}Earn from the first cent</li>
      </ul>
      <a class="button button-outline" href="/studio">Open the studio</a>
    </article>
  </div>
</section>
