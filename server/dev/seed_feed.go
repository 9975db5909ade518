package dev

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"path"
	"time"

	"github.com/google/uuid"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/feed"
)

//go:embed feed_media
var feedMediaFiles embed.FS

// The indexes of demoFeedUsers.
const (
	demoMember = iota
	demoEnglish
	demoBangla
	demoArabic
	demoTurkish
)

var demoFeedUsers = []struct{ email, displayName string }{
	demoMember:  {MemberEmail, "Demo Member"},
	demoEnglish: {"demo-london@example.com", "Demo account, London"},
	demoBangla:  {"demo-dhaka@example.com", "ডেমো অ্যাকাউন্ট, ঢাকা"},
	demoArabic:  {"demo-cairo@example.com", "حساب تجريبي، القاهرة"},
	demoTurkish: {"demo-istanbul@example.com", "Demo hesabı, İstanbul"},
}

type demoComment struct {
	userIndex int
	text      string
}

type demoPost struct {
	userIndex int
	age       time.Duration
	text      string
	// fileNames holds images, or a video followed by its poster.
	fileNames []string
	likeCount int
	comments  []demoComment
	// reportCount users report the post as spam.
	reportCount int
}

var demoPosts = []demoPost{
	{
		userIndex: demoEnglish, age: 25 * time.Minute, fileNames: []string{"dusk.jpg"}, likeCount: 4,
		text: "The sky just before Maghrib this evening. Alhamdulillah for another day.",
		comments: []demoComment{
			{demoTurkish, "Maşallah, ne güzel bir manzara."},
			{demoArabic, "ما شاء الله، تقبّل الله منا ومنكم."},
			{demoMember, "Beautiful. Thank you for sharing it."},
		},
	},
	{
		userIndex: demoArabic, age: 2 * time.Hour, likeCount: 3,
		text:     "نصيحة نفعتني: صفحتان من القرآن بعد كل صلاة، فتختم في شهرين دون مشقة بإذن الله.",
		comments: []demoComment{{demoEnglish, "I am starting this today, insha’Allah."}},
	},
	{
		userIndex: demoBangla, age: 5 * time.Hour, fileNames: []string{"lanterns.jpg", "tiles.jpg", "night.jpg"}, likeCount: 5,
		text: "রমজানের প্রস্তুতি শুরু হয়ে গেছে। বাচ্চাদের সাথে ঘর সাজানোর জন্য কয়েকটি নকশা আঁকলাম।",
	},
	{
		userIndex: demoTurkish, age: 26 * time.Hour, fileNames: []string{"nightfall.mp4", "dusk.jpg"}, likeCount: 2,
		text: "Akşamdan yatsıya, altı saniyede.",
	},
	{
		userIndex: demoMember, age: 3 * 24 * time.Hour, likeCount: 1,
		text:     "How do you wake up for Fajr in summer? I would be glad of anything that has worked for you.",
		comments: []demoComment{{demoBangla, "এশার পরপরই ঘুমিয়ে পড়ি, আর ফোনটা ঘরের অন্য পাশে রাখি।"}},
	},
	{
		userIndex: demoEnglish, age: 4 * 24 * time.Hour, reportCount: 1,
		text: "Demo of a reported post: prayer mats for sale, message me for prices.",
	},
	{
		userIndex: demoMember, age: 5 * 24 * time.Hour, fileNames: []string{"tiles.jpg"}, reportCount: 3,
		text: "Demo of a hidden post: follow my page to win a prize.",
	},
}

type feedSeeder struct {
	application *app.App
	feed        *feed.Service
	userIDs     []uuid.UUID
}

func seedFeed(ctx context.Context, application *app.App) error {
	seeder := feedSeeder{application: application, feed: application.NewFeedService()}
	for _, demoUser := range demoFeedUsers {
		user, err := ensureDemoUser(ctx, application, demoUser.email, demoUser.displayName)
		if err != nil {
			return err
		}
		if err := seeder.feed.AcceptRules(ctx, user.ID); err != nil {
			return err
		}
		seeder.userIDs = append(seeder.userIDs, user.ID)
	}
	for index, demo := range demoPosts {
		postID, err := seeder.createPost(ctx, demo)
		if err == nil {
			err = seeder.createReactions(ctx, postID, demo)
		}
		if err != nil {
			return fmt.Errorf("create demo post %d: %w", index, err)
		}
	}
	return nil
}

// deriveKey makes a seed that failed part-way safe to run again.
func deriveKey(text string) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, []byte(text))
}

func (seeder feedSeeder) createPost(ctx context.Context, demo demoPost) (uuid.UUID, error) {
	authorID := seeder.userIDs[demo.userIndex]
	submission := feed.PostSubmission{IdempotencyKey: deriveKey(demo.text), Text: demo.text}
	for _, fileName := range demo.fileNames {
		data, err := feedMediaFiles.ReadFile(path.Join("feed_media", fileName))
		if err != nil {
			return uuid.Nil, err
		}
		upload, err := seeder.application.NewMediaService().SaveUpload(ctx, authorID, bytes.NewReader(data))
		switch {
		case err != nil:
			return uuid.Nil, err
		case upload.Kind == "video":
			submission.Video = &feed.VideoSubmission{ID: upload.ID}
		case submission.Video != nil:
			submission.Video.PosterID = upload.ID
		default:
			submission.ImageIDs = append(submission.ImageIDs, upload.ID)
		}
	}
	post, err := seeder.feed.CreatePost(ctx, authorID, submission)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = seeder.application.Pool.Exec(ctx, "UPDATE posts SET created_at = $1 WHERE id = $2", seeder.application.Now().Add(-demo.age), post.ID)
	return post.ID, err
}

func (seeder feedSeeder) createReactions(ctx context.Context, postID uuid.UUID, demo demoPost) error {
	for _, userID := range seeder.userIDs[:demo.likeCount] {
		if _, err := seeder.feed.SetLike(ctx, userID, postID, true); err != nil {
			return err
		}
	}
	for _, comment := range demo.comments {
		submission := feed.CommentSubmission{IdempotencyKey: deriveKey(comment.text), Text: comment.text}
		if _, err := seeder.feed.CreateComment(ctx, seeder.userIDs[comment.userIndex], postID, submission); err != nil {
			return err
		}
	}
	for _, userID := range seeder.userIDs[demoBangla:][:demo.reportCount] {
		if err := seeder.feed.CreateReport(ctx, userID, feed.ReportSubmission{TargetID: postID, Reason: "spam"}); err != nil {
			return err
		}
	}
	return nil
}
