export const ads = {
  objectives: { traffic: "Traffic", engagement: "Engagement", leads: "Leads" },
  settings: {
    objective: "Objective",
    link: "Link",
    privacyPolicy: "Privacy policy",
    category: "Category",
    financingOffer: "Financing offer",
    audience: "Audience",
    audienceValue: "{{radius}} km · ages {{ages}}",
    dates: "Dates",
    dailyBudget: "Daily budget",
    total: "Total",
  },
  errors: {
    ad_expired: "The end date of this ad has passed.",
  },
};
