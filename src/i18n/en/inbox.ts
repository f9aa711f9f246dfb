export const inbox = {
  title: "Inbox",
  markAllRead: "Mark all read",
  unread: "Unread",
  unreadCount: "{{amount}} unread",
  open: "Open",
  and: " and ",
  emptyTitle: "You are all caught up",
  emptyMessage: "Approvals, publishing results and performance news appear here.",
  openSettings: "Notification settings",
  codes: {
    content_submitted: { title: "{{format}} waiting for approval", body: "{{title}}" },
    content_due_soon: {
      title: "{{format}} due soon",
      body: "“{{title}}” still needs your decision.",
    },
    content_approved: { title: "{{format}} approved", body: "{{title}}" },
    content_approved_late: {
      title: "{{format}} approved after its time",
      body: "Publish “{{title}}” now or choose a new time.",
    },
    content_rejected: { title: "{{format}} rejected", body: "“{{comment}}”" },
    content_published: {
      title: "{{format}} published",
      body: "“{{title}}” is live on {{platforms}}.",
    },
    content_failed: {
      title: "{{format}} could not be published",
      body: "“{{title}}” did not go out on {{platforms}}.",
    },
    content_unconfirmed: {
      title: "{{format}} may be live",
      body: "Check {{platforms}} before you post “{{title}}” again.",
    },
    content_high_reach: {
      title: "A post is doing well",
      body: "“{{title}}” reached {{reach, amount}} people.",
    },
    ad_submitted: { title: "Ad waiting for approval", body: "{{title}}" },
    ad_approved: { title: "Ad approved", body: "{{title}}" },
    ad_rejected: { title: "Ad rejected", body: "“{{comment}}”" },
    ad_started: { title: "Ad is running", body: "{{title}}" },
    ad_failed: { title: "Ad could not run", body: "Open “{{title}}” to see why." },
    ad_needs_attention: {
      title: "Ad needs your attention",
      body: "Open “{{title}}” for the next step.",
    },
    ad_paused_by_headquarters: { title: "Headquarters paused an ad", body: "{{title}}" },
    ad_half_spent: {
      title: "Ad has spent half its budget",
      body: "{{title}}: {{spend}} of {{totalBudget}}.",
    },
    ad_fully_spent: {
      title: "Ad has spent its budget",
      body: "{{title}}: {{spend}} of {{totalBudget}}.",
    },
    lead_received: { title: "New lead", body: "From the ad “{{title}}”." },
    cap_nearly_reached: {
      title: "Monthly cap nearly reached",
      body: "{{committed}} of {{cap}} is spent or reserved.",
    },
    account_expiring: {
      title: "Facebook connection expires soon",
      body: "Days left: {{dayCount}}. Reconnect to keep publishing.",
    },
    reconnect_required: {
      title: "Reconnect your accounts",
      body: "Nothing can be published on {{platforms}} until you do.",
    },
    brand_post_offered: { title: "New from headquarters", body: "“{{title}}” is ready to post." },
    brand_post_scheduled: {
      title: "Headquarters scheduled a post",
      body: "“{{title}}” is in your calendar.",
    },
    brand_post_finished: {
      title: "Brand post finished",
      body: "{{publishedCount, amount}} published, {{failedCount, amount}} failed: “{{title}}”",
    },
    publishing_suspended: { title: "Publishing is suspended", body: "{{reason}}" },
    publishing_resumed: {
      title: "Publishing has resumed",
      body: "Posts and ads can go out again.",
    },
  },
};
