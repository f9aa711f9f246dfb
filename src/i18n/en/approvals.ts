export const approvals = {
  tabs: { content: "Content", ad: "Ads", decided: "Decided", pending: "Pending" },
  approve: "Approve",
  reject: "Reject",
  select: "Select",
  selectAll: "Select all",
  selectedCount: "{{number}} selected",
  ad: "Ad",
  newAd: "New ad",
  budgetIncrease: "Budget increase",
  submitted: "Sent {{age}}",
  noBannedWords: "No banned words",
  bannedWords: "Banned: {{words}}",
  due: { soon: "Due in {{duration}}", passed: "Time passed", onApproval: "On approval" },
  confirmation: {
    content: {
      title: "Approve {{count}} items?",
      message: "Each goes out at its scheduled time, or right away if it has none.",
    },
    ad: {
      title_one: "Approve this ad?",
      title_other: "Approve {{count}} ads?",
      message_one: "It can start spending its budget right away.",
      message_other: "They can start spending their budgets right away.",
    },
  },
  rejection: {
    title_one: "What should change?",
    title_other: "Reject {{count}} items",
    comment: "Comment",
    hint: "The dealer sees this comment.",
    confirm: "Reject and notify",
  },
  reasons: {
    logo: { label: "Logo", sentence: "Please use the current logo." },
    price: { label: "Price claim", sentence: "Please remove the price claim." },
    quality: { label: "Image quality", sentence: "Please use a sharper, better-lit image." },
    wording: { label: "Wording", sentence: "Please check the spelling and tone." },
    timing: { label: "Timing", sentence: "Please choose another date." },
    budget: { label: "Budget", sentence: "Please lower the budget." },
    audience: { label: "Audience", sentence: "Please keep the audience within your area." },
  },
  done: {
    approved: "Approved. The dealer has been notified.",
    rejected: "Rejected. The dealer has been notified.",
    late: "Approved. Its time has passed, so the dealer decides when it goes out.",
  },
  doneMany: {
    approved_one: "{{count}} item approved",
    approved_other: "{{count}} items approved",
    rejected_one: "{{count}} item rejected",
    rejected_other: "{{count}} items rejected",
  },
  results: "{{decided}} of {{total}} decided",
  empty: {
    content: {
      title: "All caught up",
      message: "New posts, stories and reels appear here, most urgent first.",
    },
    ad: {
      title: "No ads to review",
      message: "New ads and budget increases appear here for your decision.",
    },
    decided: {
      title: "No decisions yet",
      message: "Approved and rejected content and ads appear here.",
    },
    pending: {
      title: "Nothing is waiting",
      message: "Content and ads sent to headquarters stay here until they are decided.",
    },
  },
  showDecided: "See past decisions",
  showQueue: "Open the queue",
  errors: {
    comment_required: "Tell the dealer what to change.",
    already_decided: "This has already been decided.",
  },
};
