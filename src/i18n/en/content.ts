export const content = {
  errors: {
    media_required: "Add a photo or a video.",
    reel_requires_video: "A reel needs exactly one video.",
    story_single_media: "A story takes one photo or one video.",
    post_too_many_media: "A post takes at most {{limit}} photos or videos.",
    facebook_single_video:
      "Facebook takes either photos or one video on its own. Change the selection or turn off Facebook.",
    media_size_exceeded: "This file is larger than {{limit}} MB.",
    instagram_feed_ratio: "Instagram does not take this shape in a post. Use 1:1 or 4:5.",
    reel_too_long:
      "A reel can be at most {{limit}} seconds long. This video is {{seconds}} seconds.",
    story_too_long:
      "A story can be at most {{limit}} seconds long. This video is {{seconds}} seconds.",
    post_video_too_long:
      "Instagram takes at most {{limit}} seconds of video here. This video is {{seconds}} seconds.",
    video_too_short: "The video must be at least {{limit}} seconds long.",
    video_frame_rate: "Record the video at {{minimum}} to {{maximum}} frames per second.",
    instagram_video_width: "Instagram takes videos up to {{limit}} pixels wide. Record in 1080p.",
    instagram_video_bitrate:
      "Instagram takes videos up to {{limit}} Mbps. Record at a lower quality.",
    facebook_video_ratio: "Facebook reels and stories need an upright 9:16 video.",
    facebook_video_resolution: "Facebook needs a video of at least {{width}} × {{height}} pixels.",
    caption_too_long:
      "The caption has {{actual, amount}} characters. The limit is {{limit, amount}}.",
    too_many_hashtags: "Instagram allows {{limit}} hashtags. This caption has {{actual}}.",
    too_many_mentions: "Instagram allows {{limit}} mentions. This caption has {{actual}}.",
    banned_words: "Not allowed by your brand rules: {{words}}",
    platform_required: "Choose Instagram, Facebook or both.",
    platform_not_connected: "Connect your {{platform}} account to publish there.",
    platform_disconnected: "Your {{platform}} connection has ended. Reconnect it to publish there.",
    schedule_required: "Choose a date and time, or publish now.",
    schedule_too_soon: "Choose a time at least {{limit}} minutes from now.",
    schedule_too_late: "Choose a time within the next {{limit}} days.",
    nonexistent_local_time: "The clocks go forward that night and skip this time. Choose another.",
  },
};
