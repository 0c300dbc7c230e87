package main

import (
	"bufio"
	"fmt"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"foyer/server/api"
	"foyer/server/internal/validation"
)

// readNewPassword reads one line of standard input and applies the API's password rules to it.
func readNewPassword(command *cobra.Command) (string, error) {
	password, err := readSecretLine(command)
	if err != nil {
		return "", fmt.Errorf("read password from standard input: %w", err)
	}
	request := api.ChangePasswordRequest{CurrentPassword: "unused", NewPassword: password}
	if err := validation.CheckStruct(command.Context(), &request); err != nil {
		return "", fmt.Errorf("password from standard input: %w", err)
	}
	return password, nil
}

// readSecretLine turns off the echo if standard input is a terminal.
func readSecretLine(command *cobra.Command) (string, error) {
	if descriptor := int(os.Stdin.Fd()); term.IsTerminal(descriptor) {
		command.PrintErr("Password: ")
		defer command.PrintErrln()
		line, err := term.ReadPassword(descriptor)
		return string(line), err
	}
	lines := bufio.NewScanner(os.Stdin)
	lines.Scan()
	return lines.Text(), lines.Err()
}
