/** What the social media switch blocks. Messaging apps are left out on purpose. */
export const SOCIAL_MEDIA = [
  {
    name: 'Facebook',
    packages: ['com.facebook.katana', 'com.facebook.lite'],
    domains: ['facebook.com', 'fb.com', 'fb.watch'],
  },
  {
    name: 'Instagram',
    packages: ['com.instagram.android', 'com.instagram.lite'],
    domains: ['instagram.com'],
  },
  {
    name: 'TikTok',
    packages: [
      'com.zhiliaoapp.musically',
      'com.zhiliaoapp.musically.go',
      'com.ss.android.ugc.trill',
    ],
    domains: ['tiktok.com'],
  },
  {
    name: 'YouTube',
    packages: ['com.google.android.youtube'],
    domains: ['youtube.com', 'youtu.be'],
  },
  { name: 'X', packages: ['com.twitter.android'], domains: ['x.com', 'twitter.com'] },
  { name: 'Snapchat', packages: ['com.snapchat.android'], domains: ['snapchat.com'] },
  {
    name: 'Threads',
    packages: ['com.instagram.barcelona'],
    domains: ['threads.net', 'threads.com'],
  },
  { name: 'Reddit', packages: ['com.reddit.frontpage'], domains: ['reddit.com'] },
  { name: 'Pinterest', packages: ['com.pinterest'], domains: ['pinterest.com'] },
  { name: 'Likee', packages: ['video.like'], domains: ['likee.video'] },
];
