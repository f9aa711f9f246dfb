export const brandRules = {
  title: "Brand rules",
  introduction:
    "These apply to every dealer. A caption or ad text with a banned word cannot be submitted.",
  add: "Add a rule",
  emptyTitle: "No brand rules yet",
  emptyMessage: "Write down what dealers should follow, and the words they must not use.",
  emptyDealerMessage: "Rules from headquarters will appear here.",
  form: {
    newTitle: "New rule",
    editTitle: "Edit rule",
    text: "Rule",
    textPlaceholder: "For example: Do not promise prices or credit.",
    words: "Banned words (optional)",
    wordsHint: "Separate words and phrases with commas.",
    matching:
      "Whole words match in any letter case, also as hashtags. End a word with * to match every ending: “cheap*” also blocks “cheapest”.",
    outdated: "Someone else changed this rule while you were editing.",
    loadLatest: "Load their version",
  },
  deletion: {
    title: "Delete this rule?",
    message: "Its banned words will no longer be blocked.",
    done: "Rule deleted",
  },
};
