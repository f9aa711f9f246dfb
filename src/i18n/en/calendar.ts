export const calendar = {
  views: { month: "Month", week: "Week" },
  previous: { month: "Previous month", week: "Previous week" },
  next: { month: "Next month", week: "Next week" },
  reschedule: "Reschedule: {{title}}",
  dropHint: "Drop it on the new day",
  move: {
    title: "Send for approval again?",
    message: "If you move it to {{time}}, headquarters must approve it again before it goes out.",
    confirm: "Move and send",
    saving: "Moving…",
    done: "Moved to {{time}}",
    submitted: "Moved to {{time}} and sent for approval",
  },
  empty: {
    day: "Nothing on this day",
    week: "Nothing this week",
    message: "Posts, stories and reels appear here once they have a date.",
  },
};
