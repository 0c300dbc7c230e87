// Package seed fills an empty office with sample data, through the real services.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"foyer/server/dev/devclock"
	"foyer/server/dev/devsettings"
	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/search"
)

// Level is the amount of data to create.
type Level string

// Levels.
const (
	None Level = "none"
	// Accounts creates the test logins only.
	Accounts Level = "accounts"
	// Office adds colleagues, rooms, weeks of visits and meetings.
	Office Level = "office"
)

// historyDayCount is how far back the sample visits and meetings go.
const historyDayCount = 28

type seeder struct {
	*app.App
	// clock is the services' clock. The seeder sets it to the time of each past record.
	clock       *devclock.Clock
	officeClock officetime.Clock
	now         time.Time
	today       officetime.Date
	random      *rand.Rand
	usersByName map[string]account.User
}

// FillEmptyOffice creates the data of level. It does nothing if the office has a user.
func FillEmptyOffice(ctx context.Context, dependencies app.Dependencies, level Level) (err error) {
	if level != None && level != Accounts && level != Office {
		return fmt.Errorf("unknown seed level %q", level)
	}
	s := seeder{
		clock:       devclock.New(),
		officeClock: dependencies.Clock,
		now:         dependencies.Clock.Now(),
		today:       dependencies.Clock.GetToday(),
		random:      rand.New(rand.NewPCG(1, 1)),
		usersByName: map[string]account.User{},
	}
	dependencies.Clock.Source = s.clock
	if s.App, err = app.New(dependencies); err != nil {
		return err
	}
	ctx = account.WithSystemCaller(ctx)
	existing, err := s.Accounts.ListUsers(ctx, "", false, paging.Request{Limit: 1})
	if err != nil || len(existing.Items) > 0 || level == None {
		return err
	}

	s.clock.SetTime(s.now.AddDate(0, 0, -historyDayCount-1))
	if err := s.createLogins(ctx); err != nil || level == Accounts {
		return err
	}
	if err := s.createColleagues(ctx); err != nil {
		return err
	}
	if err := s.createMeetings(ctx); err != nil {
		return err
	}
	return s.createVisits(ctx)
}

func (s *seeder) createLogins(ctx context.Context) error {
	logins, err := devsettings.ReadLogins()
	if err != nil {
		return err
	}
	for _, login := range logins {
		if s.usersByName[login.DisplayName], err = s.Accounts.CreateUser(ctx, login.UserInput, login.Password); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createColleagues(ctx context.Context) (err error) {
	for _, input := range colleagues {
		input.Email = strings.ReplaceAll(search.NormalizeText(input.DisplayName), " ", ".") + "@foyer.example"
		if s.usersByName[input.DisplayName], err = s.Accounts.CreateUser(ctx, input, record.NewID()); err != nil {
			return err
		}
	}
	return nil
}

// impersonateUser returns the context and origin of a request by the named user.
func (s *seeder) impersonateUser(ctx context.Context, name string) (context.Context, record.Origin) {
	user := s.usersByName[name]
	return account.WithCaller(ctx, account.Caller{User: user}), record.Origin{CreatedBy: user.ID}
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

func isWeekend(date officetime.Date) bool {
	weekday := date.ToTime().Weekday()
	return weekday == time.Saturday || weekday == time.Sunday
}
