export const suspensions = {
  title: "Publishing control",
  suspend: "Suspend publishing",
  suspended: "Suspended",
  resumed: "Resumed",
  wholeNetwork: "Whole network",
  adminOnly: "Only an admin can resume the whole network.",
  tabs: { current: "Now", history: "History" },
  running: {
    title: "Publishing is running",
    message: "In a crisis, you can stop all posts and ads here in one step.",
  },
  noHistory: {
    title: "No past suspensions",
    message: "A suspension is listed here once publishing has resumed.",
  },
  banner: {
    title: "Publishing is suspended",
    region: "Publishing is suspended: {{name}}",
    regions: "Publishing is suspended in {{regionCount}} regions",
    canDraft: "You can still prepare drafts.",
    manage: "Manage",
  },
  form: {
    effect:
      "No new post starts publishing and running ads are paused until you resume. Dealers can still prepare drafts.",
    reason: "Reason",
    reasonHint: "Dealers see this on their Home screen.",
    noReason: "Tell dealers why publishing is suspended.",
    scope: "Where",
    noScope: "Choose where to suspend publishing.",
    confirm: "Suspend now",
    done: "Publishing is suspended.",
  },
  ads: {
    title: "Running ads",
    progress: "{{pausedCount, amount}} of {{totalCount, amount}} paused",
    done: "Meta has confirmed that they are no longer spending.",
    waiting: "Waiting for Meta to confirm the rest.",
    failed: "These ads may still be spending. Vitrin keeps trying to pause them.",
    reconnect: "The dealer must reconnect its accounts.",
    unavailable: "Meta did not accept the request.",
  },
  resume: {
    action: "Resume publishing",
    title: "{{name}}: resume publishing?",
    message:
      "Ads that the suspension paused start spending again. Posts that are more than an hour late are not published until someone retries them.",
    confirm: "Resume",
    done: "The suspension has been lifted.",
  },
  errors: { already_suspended: "Publishing is already suspended: {{name}}." },
};
