package mail

import (
	"context"
	"fmt"

	"foyer/server/internal/account"
)

// accountComposer builds mail to the user that the message names.
type accountComposer struct {
	*Service
	buildContent func(context.Context, account.User) (content, error)
}

func (c accountComposer) listRecipients(ctx context.Context, userIDs []string) ([]Recipient, error) {
	return c.listUserRecipients(ctx, userIDs...)
}

func (c accountComposer) composeEmails(ctx context.Context, delivery Delivery) ([]email, error) {
	user, err := c.Accounts.GetUser(ctx, delivery.PersonID)
	if err != nil || !user.Active {
		return nil, err
	}
	body, err := c.buildContent(ctx, user)
	return []email{{to: user.Email, content: body}}, err
}

func buildWelcomeContent(_ context.Context, user account.User) (content, error) {
	body := content{
		Subject: "Welcome to Foyer",
		Tone:    toneAccent,
		Heading: "Welcome to Foyer, " + user.DisplayName,
		Intro:   "Your account is ready. Use the Foyer app to book meeting rooms and invite colleagues and guests.",
		Note:    "HR can tell you where to get the app.",
	}
	if user.Role == account.RoleHR {
		body.Intro = "Your account is ready. Use the Foyer app to check visitors in and book meeting rooms."
	}
	passwordHelp := "Ask HR for your temporary password. You choose your own when you first sign in."
	if isImported := user.CreatedBy == nil; isImported {
		passwordHelp = "Open the app and tap “Forgot password?”. We’ll email you a code to set your password."
	}
	body.Details = []detail{{"Email", user.Email}, {"Password", passwordHelp}}
	return body, nil
}

func (s *Service) buildPasswordCodeContent(ctx context.Context, user account.User) (content, error) {
	code, err := s.Accounts.IssuePasswordCode(ctx, user.ID)
	return content{
		Subject: "Your Foyer password code",
		Tone:    toneAccent,
		Heading: "Set a new password",
		Intro:   fmt.Sprintf("Enter this code in the Foyer app. It works once and expires in %.0f minutes.", account.PasswordCodeLifetime.Minutes()),
		Code:    code,
		Note:    "Don’t share the code with anyone. If you didn’t ask for it, ignore this email: your password stays the same.",
	}, err
}
