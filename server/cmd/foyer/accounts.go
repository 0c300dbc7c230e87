package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/app"
	"foyer/server/internal/apperror"
	"foyer/server/internal/officetime"
	"foyer/server/internal/postgres"
	"foyer/server/internal/validation"
)

func newCreateUserCommand() *cobra.Command {
	var request api.CreateUserRequest
	command := &cobra.Command{
		Use:   "create-user",
		Short: "Add a user, reading a permanent password from standard input",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return createUser(command, request) },
	}
	addRequiredFlag(command, &request.Email, "email", "sign-in email")
	addRequiredFlag(command, &request.DisplayName, "name", "display name")
	addRequiredFlag(command, (*string)(&request.Role), "role", "hr or employee")
	addRequiredFlag(command, &request.Department, "department", "department")
	return command
}

func newResetPasswordCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "reset-password",
		Short: "Set a user's password from standard input and revoke their sessions",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return resetPassword(command, email) },
	}
	addRequiredFlag(command, &email, "email", "sign-in email")
	return command
}

func createUser(command *cobra.Command, request api.CreateUserRequest) error {
	if err := validation.CheckStruct(command.Context(), &request); err != nil {
		return err
	}
	password, err := readNewPassword(command)
	if err != nil {
		return err
	}
	return withAccountService(command.Context(), func(ctx context.Context, accounts *account.Service) error {
		input := account.UserInput{Email: request.Email, DisplayName: request.DisplayName, Role: account.Role(request.Role), Department: request.Department}
		user, err := accounts.CreateUser(ctx, input, password)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Created %s user %s.\n", user.Role, user.Email)
		return err
	})
}

func resetPassword(command *cobra.Command, email string) error {
	password, err := readNewPassword(command)
	if err != nil {
		return err
	}
	return withAccountService(command.Context(), func(ctx context.Context, accounts *account.Service) error {
		err := accounts.SetPassword(ctx, email, password)
		if apperror.HasCode(err, apperror.NotFound) {
			return fmt.Errorf("no active user has the email %q", email)
		}
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Changed the password of %s.\n", email)
		return err
	})
}

// withAccountService passes run the account service of the database at DATABASE_URL.
func withAccountService(ctx context.Context, run func(context.Context, *account.Service) error) error {
	return withMigratedDatabase(ctx, func(database *postgres.Database) error {
		repositories := app.NewPostgresRepositories(database)
		return run(account.WithSystemCaller(ctx), &account.Service{
			Users:       repositories.Users,
			Credentials: repositories.Credentials,
			Clock:       officetime.Clock{Source: clockwork.NewRealClock(), Location: time.UTC},
			BcryptCost:  app.ProductionBcryptCost,
		})
	})
}

func addRequiredFlag(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}
