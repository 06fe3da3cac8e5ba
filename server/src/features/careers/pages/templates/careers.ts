export const careers = `<% layout('@layout') %>
<% if (!it.embedded) { %>
<div class="hero"><div class="wrap stack">
  <h1>Find your next job</h1>
  <p><%= it.intro %></p>
</div></div>
<% } %>
<div class="wrap stack">
<% if (it.searchable) { %>
  <form class="card search" role="search">
    <% if (it.embedded) { %><input type="hidden" name="embed" value="<%= it.embedded %>"><% } %>
    <input type="search" name="q" value="<%= it.q %>" maxlength="200" aria-label="Search jobs" placeholder="Title, skill or place">
    <button class="button">Search</button>
  </form>
  <p class="soft"><%= it.count %><% if (it.q) { %> · <a href="?<%= it.embedded ? 'embed=' + it.embedded : '' %>">Show all</a><% } %></p>
<% } %>
<% if (it.jobs.length > 0) { %>
  <ul class="jobs">
  <% for (const job of it.jobs) { %>
    <li><a class="card job" href="<%= job.path %>"<% if (it.embedded) { %> target="_blank"<% } %>>
      <h2 dir="auto"><%= job.title %></h2>
      <%~ include('@facts', job) %>
      <% if (job.pay) { %><span class="pay"><%= job.pay %></span><% } %>
      <span class="foot soft">
        <span>Published <%= job.publishedOn %></span>
        <span class="more">View job<%~ include('@icon', { icon: 'next' }) %></span>
      </span>
    </a></li>
  <% } %>
  </ul>
<% } else { %>
  <div class="card stack empty">
    <span class="disc"><%~ include('@icon', { icon: 'briefcase' }) %></span>
    <h2><%= it.q ? 'No jobs match' : 'No open jobs right now' %></h2>
    <p><%= it.q ? 'Try fewer words.' : 'New jobs appear here as soon as they open.' %></p>
  </div>
<% } %>
</div>`;
