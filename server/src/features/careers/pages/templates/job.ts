export const job = `<% layout('@layout') %>
<script type="application/ld+json"><%~ it.jobPosting %></script>
<div class="hero"><div class="wrap stack">
  <h1 dir="auto"><%= it.job.title %></h1>
  <%~ include('@facts', it) %>
  <a class="button" href="#apply">Apply now</a>
</div></div>
<div class="wrap columns">
  <article class="card stack">
    <h2>About the job</h2>
    <div class="stack description" dir="auto">
      <%~ it.descriptionHtml || '<p>Apply, and a recruiter will tell you more.</p>' %>
    </div>
    <% if (it.job.skills.length > 0) { %>
      <h2>Skills</h2>
      <ul class="tags"><% for (const skill of it.job.skills) { %><li><%= skill %></li><% } %></ul>
    <% } %>
    <p class="soft">Published <%= it.job.publishedOn %> · Reference <%= it.job.reference %></p>
  </article>
  <%~ include('@application', it) %>
</div>`;
